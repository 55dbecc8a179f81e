import { useNavigation } from '@react-navigation/native';
import { SectionList } from 'react-native';

import {
  FloatingButton,
  LIST_CONTENT_STYLE_WITH_FLOATING_BUTTON,
  SectionHeader,
  SkeletonList,
  StackScreen,
} from '../../components';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { QueryView } from '../connectivity/QueryView';

/**
 * Lists the records of `query`, with a floating button for `onAdd`.
 * `sections` is `[{title, includesRecord(record)}]`; a section without records is left out.
 */
export function RecordListScreen({ title, query, sections, renderRecord, addLabel, onAdd, ...listProps }) {
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh(query.refetch);

  function groupRecords(records) {
    return sections
      .map(({ title, includesRecord }) => ({ key: title, title, data: records.filter(includesRecord) }))
      .filter(({ data }) => data.length > 0);
  }

  return (
    <StackScreen title={title} banner={<OfflineBanner query={query} />} onBack={navigation.goBack}>
      <QueryView query={query} skeleton={<SkeletonList className="p-4" />}>
        {(records) => (
          <>
            <SectionList
              sections={groupRecords(records)}
              renderItem={({ item }) => renderRecord(item)}
              renderSectionHeader={({ section }) => (
                <SectionHeader variant="muted" title={section.title} className="-mb-1" />
              )}
              stickySectionHeadersEnabled={false}
              contentContainerStyle={LIST_CONTENT_STYLE_WITH_FLOATING_BUTTON}
              {...refreshProps}
              {...listProps}
            />
            {onAdd ? <FloatingButton label={addLabel} onPress={onAdd} /> : null}
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
