import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { t } from '@/i18n';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { TextButton } from './TextButton';

type NoticeProps = {
  message: string;
  isError?: boolean;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
};

/** An inline message that screen readers announce, with an optional action. */
export function Notice({ message, isError, icon, action, onDismiss }: NoticeProps) {
  return (
    <Card color="highlight" style={styles.notice}>
      <Icon
        name={icon ?? (isError ? 'alert-circle' : 'information-circle')}
        color={isError ? 'danger' : 'action'}
      />
      <View style={styles.body}>
        <LiveText isError={isError} variant="control" style={styles.message}>
          {message}
        </LiveText>
        {action && <TextButton {...action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          color="textMuted"
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
});
