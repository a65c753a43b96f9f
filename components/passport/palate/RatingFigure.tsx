import { View, type ViewProps } from 'react-native';

import type { RatingSummary } from '@/data/passport/ratings';
import { t } from '@/i18n';

type RatingFigureProps = ViewProps & { name: string; rating: RatingSummary };

/** Wraps a drawn average, so that screen readers read it as one sentence. */
export function RatingFigure({ name, rating, ...viewProps }: RatingFigureProps) {
  const label = t('passport.palate.average', {
    name,
    average: rating.average.toFixed(1),
    count: rating.count,
  });
  return <View accessible role="img" aria-label={label} {...viewProps} />;
}
