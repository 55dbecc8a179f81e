import { useForm } from 'react-hook-form';

import { baseApi } from '../src/api/baseApi';
import { AppText, Button, FormTextField, ScreenScrollView, TabScreen } from '../src/components';
import { useWriteDisabledReason } from '../src/features/connectivity/connectivityHooks';
import { OfflineBanner } from '../src/features/connectivity/OfflineBanner';
import { QueryView } from '../src/features/connectivity/QueryView';
import { useFormDraft } from '../src/features/drafts/draftHooks';
import { useOfflineCache } from '../src/features/offlineCache/useOfflineCache';
import { ScopeSwitcher } from '../src/features/scope/ScopeSwitcher';
import { useScope } from '../src/features/scope/useScope';
import { useToday } from '../src/features/session/sessionHooks';
import { ROUTES } from '../src/navigation/routes';

const { useGetSampleQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSample: build.query({ query: (params) => ({ url: '/sample', params }), providesTags: ['Booking'] }),
  }),
});

/** Replaces the Dashboard in tests of what all screens share. It shows the text of GET /sample, and a form. */
export function SampleScreen({ navigation }) {
  const { scope } = useScope();
  const query = useOfflineCache(`sample/${scope}`, useGetSampleQuery({ scope }));
  const form = useForm({ defaultValues: { note: '' } });
  useFormDraft(form);

  return (
    <TabScreen title={useToday()} headerRight={<ScopeSwitcher />} banner={<OfflineBanner query={query} />}>
      <ScreenScrollView>
        <QueryView query={query} skeleton={<AppText>Skeleton</AppText>}>
          {(text) => <AppText>{text}</AppText>}
        </QueryView>
        <FormTextField form={form} name="note" label="Note" />
        <Button label="Save" disabledReason={useWriteDisabledReason()} />
        <Button label="Open editor" onPress={() => navigation.navigate(ROUTES.bookingEditor)} />
      </ScreenScrollView>
    </TabScreen>
  );
}
