import { View } from 'react-native';
import { Hairline } from '../../components/Hairline';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { StackTitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { useStrings } from '../../hooks/useStrings';
import { privacyStrings } from '../../i18n/privacy';

function Disclosure({ label, description }: { label: string; description: string }) {
  return (
    <>
      <View accessible className="gap-0.5 px-gutter py-3">
        <Typography font="semibold">{label}</Typography>
        <Typography color="foregroundMuted">{description}</Typography>
      </View>
      <Hairline />
    </>
  );
}

export function PrivacyScreen() {
  const strings = useStrings(privacyStrings);
  return (
    <Screen>
      <StackTitleBar title={strings.title} />
      <ScreenScrollView>
        <Typography variant="statement" className="px-gutter pt-3">
          {strings.summary}
        </Typography>
        <SectionTitle title={strings.sentTitle} />
        {strings.sent.map(disclosure => (
          <Disclosure key={disclosure.label} {...disclosure} />
        ))}
        <Typography variant="caption" color="foregroundSubtle" className="px-gutter pt-3">
          {strings.addressNote}
        </Typography>
        <SectionTitle title={strings.keptTitle} />
        {strings.kept.map(disclosure => (
          <Disclosure key={disclosure.label} {...disclosure} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
