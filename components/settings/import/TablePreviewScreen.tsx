import { useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/layout';
import { useImportPreview } from '@/hooks/useImportPreview';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import type { MergeJob } from '@/hooks/useMergeJob';
import { useStores } from '@/hooks/useStores';
import { t } from '@/i18n';
import type { ImportPreview, ImportTable } from '@/services/import/types';
import type { Stores } from '@/stores/createStores';

import { ColumnSettings } from './ColumnSettings';
import { ReadingScreen } from './FileStateScreens';
import { PreviewSummary } from './PreviewSummary';
import { QuestionCard } from './QuestionCard';
import { SampleEntries } from './SampleEntries';
import { SkippedRows } from './SkippedRows';
import { NothingNewButtons } from './TransferButtons';

function createImportJob({ journal, track }: Stores, preview: ImportPreview): MergeJob {
  const counts = { existingCount: preview.existingCount, skippedCount: preview.skipped.length };
  return {
    mode: 'import',
    entryCount: preview.entries.length,
    ...counts,
    async run(onProgress) {
      const result = await journal.getState().mergeEntries(preview.entries, { onProgress });
      const outcome = result.errorCode ? 'partial' : 'complete';
      track('import_finished', { outcome, addedCount: result.addedCount, ...counts });
      return result;
    },
  };
}

function getQuestionLabel(index: number, total: number): string {
  return total === 1
    ? t('transfer.preview.question')
    : t('transfer.preview.numberedQuestion', { position: index + 1, total });
}

type TablePreviewScreenProps = {
  fileName: string;
  table: ImportTable;
  onConfirm(job: MergeJob): void;
};

export function TablePreviewScreen({ fileName, table, onConfirm }: TablePreviewScreenProps) {
  const stores = useStores();
  const isMotionReduced = useIsMotionReduced();
  const { preview, isStale, options, updateOptions } = useImportPreview(table);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const openQuestionRef = useRef<View>(null);

  if (!preview) return <ReadingScreen mode="import" fileName={fileName} />;
  const { entries, existingCount, skipped, questions, hasOpenQuestions } = preview;
  const firstOpenQuestion = questions.find(({ answer }) => answer === undefined);

  function revealOpenQuestion() {
    setHasSubmitted(true);
    if (!contentRef.current) return;
    openQuestionRef.current?.focus();
    openQuestionRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }),
    );
  }

  const footer =
    entries.length === 0 && !hasOpenQuestions ? (
      <NothingNewButtons mode="import" />
    ) : (
      <Button
        label={t('transfer.import.confirm', { count: entries.length })}
        disabled={isStale}
        testID="import-confirm"
        onPress={
          hasOpenQuestions ? revealOpenQuestion : () => onConfirm(createImportJob(stores, preview))
        }
      />
    );

  return (
    <Screen title={t('transfer.import.title')} kind="pushed" footer={footer}>
      <ScrollContent ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <PreviewSummary
            mode="import"
            fileName={fileName}
            newCount={entries.length}
            existingCount={existingCount}
            skippedCount={skipped.length}
          />
          {questions.map((question, index) => (
            <QuestionCard
              key={question.kind}
              ref={question === firstOpenQuestion ? openQuestionRef : undefined}
              label={getQuestionLabel(index, questions.length)}
              question={question}
              options={options}
              hasError={hasSubmitted && question.answer === undefined}
              onAnswer={updateOptions}
            />
          ))}
          <SkippedRows rows={skipped} />
          <SampleEntries entries={entries} hasOpenQuestions={hasOpenQuestions} />
          <ColumnSettings table={table} preview={preview} onChange={updateOptions} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
