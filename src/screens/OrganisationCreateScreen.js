import { useTranslation } from 'react-i18next';

import { AppText } from '../components';
import { EditorScreen } from '../features/editor/EditorScreen';
import { OrganisationFields } from '../features/organisations/OrganisationFields';
import { useNewOrganisationEditor } from '../features/organisations/useNewOrganisationEditor';

export function OrganisationCreateScreen() {
  const { t } = useTranslation('settings');
  const editor = useNewOrganisationEditor();
  return (
    <EditorScreen editor={editor} title={t('rows.create')} submitLabel={t('organisation.create')}>
      <AppText tone="mutedText">{t('organisation.createMessage')}</AppText>
      <OrganisationFields form={editor.form} />
    </EditorScreen>
  );
}
