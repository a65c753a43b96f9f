import { useLocalSearchParams } from 'expo-router';

import { DeferredScreen } from '@/components/shell/DeferredScreen';
import { t } from '@/i18n';

export default function StoryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DeferredScreen
      title={t('discover.kinds.style')}
      kind="pushed"
      render={({ StoryScreen }) => <StoryScreen storyId={id} />}
    />
  );
}
