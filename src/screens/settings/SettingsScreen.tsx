import { useNavigation } from '@react-navigation/native';
import { MenuRow } from '../../components/MenuRow';
import { OptionRow } from '../../components/OptionRow';
import { createOptions } from '../../components/options';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TabTitleBar } from '../../components/TitleBar';
import { CONTACT_ADDRESS } from '../../config';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../i18n/common';
import { creditsStrings } from '../../i18n/credits';
import { privacyStrings } from '../../i18n/privacy';
import { settingsStrings } from '../../i18n/settings';
import { updatePreferences } from '../../store/preferencesSlice';
import { PlanSection } from './components/PlanSection';
import { ListeningSettingsSection } from './listening/ListeningSettingsSection';

function GeneralSection() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const strings = useStrings(settingsStrings);
  return (
    <>
      <SectionTitle title={strings.generalSection} />
      <OptionRow
        icon="globe"
        label={strings.language}
        options={createOptions(strings.languages)}
        value={useAppSelector(state => state.preferences.language)}
        onChange={language => dispatch(updatePreferences({ language }))}
      />
      <OptionRow
        icon="contrast"
        label={strings.appearance}
        options={createOptions(strings.appearances)}
        value={useAppSelector(state => state.preferences.appearance)}
        onChange={appearance => dispatch(updatePreferences({ appearance }))}
      />
      <MenuRow
        icon="type"
        label={strings.readingDefaults}
        onPress={() => navigation.navigate('ReadingDefaults')}
      />
      <MenuRow
        icon="storage"
        label={strings.storage}
        onPress={() => navigation.navigate('Storage')}
      />
    </>
  );
}

function AboutSection() {
  const navigation = useNavigation();
  const { deviceCapabilities } = useServices();
  const strings = useStrings(settingsStrings);
  const openUrl = useOpenUrl();
  return (
    <>
      <SectionTitle title={strings.aboutSection} />
      <MenuRow
        icon="shield"
        label={useStrings(privacyStrings).title}
        onPress={() => navigation.navigate('Privacy')}
      />
      <MenuRow
        icon="note"
        label={useStrings(creditsStrings).title}
        onPress={() => navigation.navigate('Credits')}
      />
      <MenuRow
        icon="explain"
        label={strings.contact}
        onPress={() => openUrl(`mailto:${CONTACT_ADDRESS}`)}
      />
      <MenuRow icon="info" label={strings.version} value={deviceCapabilities.getAppVersion()} />
    </>
  );
}

export function SettingsScreen() {
  return (
    <Screen>
      <TabTitleBar title={useStrings(commonStrings).tabs.Settings} />
      <ScreenScrollView>
        <PlanSection />
        <GeneralSection />
        <ListeningSettingsSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
