import type { ComponentType } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useStrings } from '../../hooks/useStrings';
import { aiStrings } from '../../i18n/ai';
import { lookupStrings } from '../../i18n/lookup';
import { selectIsAiSupported } from '../../store/deviceSlice';
import { AiPanel } from './ai/AiPanel';
import { DictionaryPanel } from './components/DictionaryPanel';
import { WebPanel } from './components/WebPanel';
import { WikipediaPanel } from './components/WikipediaPanel';
import type { LookupPanelProps } from './useLookup';

export interface LookupTab {
  id: string;
  label: string;
  /** Mounted only while its tab is selected, so no tab makes a request before it is opened. */
  Panel: ComponentType<LookupPanelProps>;
  /** The sheet takes the window's whole height. */
  isTall?: boolean;
}

/** The first tab is the one that the sheet opens on. */
export function useLookupTabs(): LookupTab[] {
  const { tabs } = useStrings(lookupStrings);
  const aiTab = { id: 'ai', label: useStrings(aiStrings).tab, Panel: AiPanel };
  const isAiSupported = useAppSelector(selectIsAiSupported);
  return [
    { id: 'dictionary', label: tabs.dictionary, Panel: DictionaryPanel },
    { id: 'wikipedia', label: tabs.wikipedia, Panel: WikipediaPanel },
    { id: 'web', label: tabs.web, Panel: WebPanel, isTall: true },
    ...(isAiSupported ? [aiTab] : []),
  ];
}
