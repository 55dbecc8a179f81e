import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { LIST_CONTENT_STYLE, OptionSheet } from '../../../components';
import { AnswerRow, describeMatch, describeOmission } from './AnswerRow';
import { QuestionFrame, QuestionHeading } from './QuestionFrame';

const STATUSES = ['confirmed', 'pending', 'in_house', 'completed', 'cancelled', 'no_show', 'skip'];

export function StatusesStep({ flow }) {
  const { t } = useTranslation('imports');
  const { unknown_statuses: unknownWords, status_mapping: knownStatuses } = flow.report;
  const [answers, setAnswers] = useState(() => new Map());
  const [openWord, setOpenWord] = useState(null);
  const words =
    unknownWords.length > 0
      ? unknownWords
      : Object.keys(knownStatuses).map((word) => ({ source_word: word }));
  const statusesByWord = new Map([...Object.entries(knownStatuses), ...answers]);
  const openCount = words.filter(({ source_word }) => !statusesByWord.has(source_word)).length;
  const formatWord = (word) => (word ? t('quoted', { text: word }) : t('statuses.blank'));
  const getLabel = (status) => t([`common:bookingStatus.${status}`, `statuses.labels.${status}`]);

  function renderWord({ item: { source_word: word, row_count: rowCount } }) {
    const status = statusesByWord.get(word);
    const describeAnswer = status === 'skip' ? describeOmission : describeMatch;
    return (
      <AnswerRow
        title={formatWord(word)}
        detail={rowCount && t('rowCount', { count: rowCount })}
        answer={status && describeAnswer(getLabel(status))}
        onPress={() => setOpenWord(word)}
      />
    );
  }

  function submitStatuses() {
    flow.submitAnswer({ status_mapping: { ...flow.options.status_mapping, ...Object.fromEntries(answers) } });
  }

  return (
    <QuestionFrame
      flow={flow}
      incompleteReason={openCount > 0 ? t('statuses.incomplete', { count: openCount }) : undefined}
      onSubmit={submitStatuses}
    >
      <FlatList
        data={words}
        keyExtractor={({ source_word }) => `word:${source_word}`}
        renderItem={renderWord}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <QuestionHeading
            flow={flow}
            title={t('statuses.title', { count: words.length })}
            message={t('statuses.message')}
          />
        }
      />
      <OptionSheet
        visible={openWord !== null}
        title={formatWord(openWord)}
        options={STATUSES.map((status) => ({
          value: status,
          label: getLabel(status),
          description: t(`statuses.descriptions.${status}`),
        }))}
        value={statusesByWord.get(openWord)}
        onSelect={(status) => setAnswers(new Map(answers).set(openWord, status))}
        onClose={() => setOpenWord(null)}
      />
    </QuestionFrame>
  );
}
