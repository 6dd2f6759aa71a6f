import type { ComponentType } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useStrings } from '../../hooks/useStrings';
import { aiStrings } from '../../i18n/ai';
import { lookupStrings } from '../../i18n/lookup';
import { selectIsAiSupported } from '../../store/deviceSlice';
import { AiPanel } from './ai/AiPanel';
import { Allowance } from './ai/Allowance';
import { DictionaryPanel } from './components/DictionaryPanel';
import { WebPanel } from './components/WebPanel';
import { WikipediaPanel } from './components/WikipediaPanel';
import type { LookupPanelProps } from './useLookup';

const AI_HEIGHT_FRACTION = 0.7;

export interface LookupTab {
  id: string;
  label: string;
  /** Mounted only while its tab is selected, so no tab makes a request before it is opened. */
  Panel: ComponentType<LookupPanelProps>;
  /** Stays in view below the scrolling panel. */
  Footer?: ComponentType;
  /** The sheet's share of the window's height, if the tab needs more than the default. */
  heightFraction?: number;
}

/** The first tab is the one that the sheet opens on. */
export function useLookupTabs(): LookupTab[] {
  const { tabs } = useStrings(lookupStrings);
  const aiTab = {
    id: 'ai',
    label: useStrings(aiStrings).tab,
    Panel: AiPanel,
    Footer: Allowance,
    heightFraction: AI_HEIGHT_FRACTION,
  };
  const isAiSupported = useAppSelector(selectIsAiSupported);
  return [
    { id: 'dictionary', label: tabs.dictionary, Panel: DictionaryPanel },
    { id: 'wikipedia', label: tabs.wikipedia, Panel: WikipediaPanel },
    { id: 'web', label: tabs.web, Panel: WebPanel, heightFraction: 1 },
    ...(isAiSupported ? [aiTab] : []),
  ];
}
