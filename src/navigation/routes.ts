import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CollectionId } from '../lib/catalogue/types';
import type { Anchor } from '../lib/document/types';
import type { ProFeature } from '../lib/plan/types';

export type TabParams = {
  Discover: undefined;
  Library: undefined;
  Words: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  WorkDetail: { workId: string };
  Author: { authorId: string };
  Collection: { collectionId: CollectionId };
  /** passage opens and marks a saved range instead of the reading position. */
  Reader: { workId: string; passage?: Anchor & { length: number } };
  WordDetail: { wordId: string };
  QuoteCard: { workId: string; text: string };
  Highlights: undefined;
  History: undefined;
  /** feature is the limit that led here. */
  Pro: { feature: ProFeature } | undefined;
  ReadingDefaults: undefined;
  Storage: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
