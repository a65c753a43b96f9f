import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StyleDetailScreen } from '@/components/styles/detail/StyleDetailScreen';
import { EVENT_CATALOG } from '@/data/analytics/eventCatalog';
import { findStyle } from '@/data/catalog';

export default function StyleRoute() {
  const params = useLocalSearchParams<{ id: string; source?: string }>();
  const beerStyle = findStyle(params.id);
  const source = EVENT_CATALOG.style_viewed.source.values.find((value) => value === params.source);
  return beerStyle ? (
    <StyleDetailScreen key={beerStyle.id} beerStyle={beerStyle} source={source ?? 'link'} />
  ) : (
    <NotFoundScreen />
  );
}
