import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoiceChips, Notice } from '../../components';

const ROLES = ['staff', 'owner'];

/** A member's role and, for staff, which of `properties` they can access. */
export function AccessFields({ form, properties }) {
  const { t } = useTranslation('team');
  const [role, propertyIds] = useWatch({ control: form.control, name: ['role', 'property_ids'] });
  const propertyOptions = properties
    .filter(({ active }) => active)
    .map(({ id, name }) => ({ value: id, label: name }));
  const hasAssignment = propertyOptions.some(({ value }) => propertyIds.includes(value));

  return (
    <>
      <FormChoiceChips
        form={form}
        name="role"
        label={t('role')}
        hint={t(`roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`common:role.${value}`) }))}
      />
      {role === 'staff' && propertyOptions.length > 0 ? (
        <FormChoiceChips
          form={form}
          name="property_ids"
          label={t('properties')}
          options={propertyOptions}
          multiple
        />
      ) : null}
      {role === 'staff' && !hasAssignment ? (
        <Notice tone="pending" message={t('noAssignmentsNotice')} />
      ) : null}
    </>
  );
}
