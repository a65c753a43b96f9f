import { ActivityIndicator, StyleSheet } from 'react-native';

import { StyleThumbnail } from '@/components/art/StyleThumbnail';
import { ThumbnailRow } from '@/components/styles/ThumbnailRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LiveText } from '@/components/ui/LiveText';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useChooseFile, type TransferMode } from '@/hooks/useChosenFile';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { FileName } from './FileName';

type FileProps = { mode: TransferMode; fileName: string };

/** Shown after a deep link or a reload, when no file has been chosen. */
export function NoFileScreen() {
  const chooseFile = useChooseFile();
  return (
    <Screen title={t('transfer.import.title')} kind="pushed">
      <ScrollContent>
        <EmptyState
          illustration={<ThumbnailRow />}
          title={t('transfer.noFile.title')}
          message={t('transfer.noFile.message')}
          buttons={[{ label: t('transfer.chooseFile'), onPress: () => chooseFile('import') }]}
        />
      </ScrollContent>
    </Screen>
  );
}

export function ReadingScreen({ mode, fileName }: FileProps) {
  const { colors } = useTheme();
  return (
    <Screen title={t(`transfer.${mode}.title`)} kind="pushed">
      <ScrollContent contentContainerStyle={styles.centered}>
        <ActivityIndicator size="large" color={colors.action} aria-hidden />
        <LiveText variant="heading" centered>
          {t('transfer.reading')}
        </LiveText>
        <FileName name={fileName} />
      </ScrollContent>
    </Screen>
  );
}

export function UnreadableFileScreen({ mode, fileName, message }: FileProps & { message: string }) {
  const chooseFile = useChooseFile();
  return (
    <Screen title={t(`transfer.${mode}.title`)} kind="pushed">
      <ScrollContent contentContainerStyle={styles.centered}>
        <StyleThumbnail beerStyle={undefined} width={96} height={120} />
        <Text variant="heading" headingLevel={2} centered>
          {t('transfer.unreadable')}
        </Text>
        <FileName name={fileName} />
        <LiveText isError centered style={styles.column}>
          {message}
        </LiveText>
        <Button
          label={t('transfer.chooseAnotherFile')}
          onPress={() => chooseFile(mode)}
          style={styles.column}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  column: { width: '100%', maxWidth: 300 },
});
