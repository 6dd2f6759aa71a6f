import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Work } from '../lib/catalogue/types';
import { BookCover } from './BookCover';
import { Typography } from './Typography';

interface WorkSummaryProps {
  work: Work;
  coverSize?: 'small' | 'medium';
  caption?: string;
  accessory?: ReactNode;
  /** Leaves room for a control over the row's top right corner. */
  isTitleInset?: boolean;
}

/** The content of a list row for a work. children follow the caption. */
export function WorkSummary({
  work,
  coverSize = 'small',
  caption,
  accessory,
  isTitleInset,
  children,
}: PropsWithChildren<WorkSummaryProps>) {
  return (
    <View className="flex-row items-center gap-3.5 px-gutter py-2.5">
      <BookCover work={work} size={coverSize} />
      <View className="flex-1">
        <Typography variant="heading" numberOfLines={2} className={isTitleInset ? 'pr-8' : ''}>
          {work.title}
          {work.subtitle !== '' && (
            <Typography color="foregroundMuted">{`  ${work.subtitle}`}</Typography>
          )}
        </Typography>
        <Typography color="foregroundMuted" numberOfLines={1}>
          {work.authorName}
        </Typography>
        {caption !== undefined && (
          <Typography variant="caption" color="foregroundSubtle">
            {caption}
          </Typography>
        )}
        {children}
      </View>
      {accessory}
    </View>
  );
}
