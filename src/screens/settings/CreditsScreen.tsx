import { View } from 'react-native';
import { LineIcon } from '../../components/LineIcon';
import { MenuRow } from '../../components/MenuRow';
import { createOptions } from '../../components/options';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { StackTitleBar } from '../../components/TitleBar';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useStrings } from '../../hooks/useStrings';
import { creditsStrings } from '../../i18n/credits';
import { CREDITS } from './credits';

export function CreditsScreen() {
  const strings = useStrings(creditsStrings);
  const openUrl = useOpenUrl();
  return (
    <Screen>
      <StackTitleBar title={strings.title} />
      <ScreenScrollView>
        {createOptions(strings.sections).map(section => (
          <View key={section.value}>
            <SectionTitle title={section.label} />
            {CREDITS[section.value].map(({ name, use, licence, url }) => (
              <MenuRow
                key={name}
                label={name}
                description={`${strings.uses[use]}\n${licence}`}
                accessory={<LineIcon name="external" size="small" color="foregroundSubtle" />}
                onPress={() => openUrl(url)}
              />
            ))}
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
