import { SectionTitle } from '../../../components/SectionTitle';
import { TextButton } from '../../../components/TextButton';
import { useStrings } from '../../../hooks/useStrings';
import { discoverStrings } from '../../../i18n/discover';

export function SeeAllTitle({ title, onSeeAll }: { title: string; onSeeAll(): void }) {
  const strings = useStrings(discoverStrings);
  return (
    <SectionTitle title={title}>
      <TextButton
        label={strings.seeAll}
        accessibilityLabel={`${strings.seeAll}: ${title}`}
        onPress={onSeeAll}
      />
    </SectionTitle>
  );
}
