import { Badge } from '../../../components/Badge';
import { SectionTitle } from '../../../components/SectionTitle';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { listeningStrings } from '../../../i18n/listening';
import { selectIsPro } from '../../../store/planSlice';
import { AmbientControls } from '../../settings/listening/AmbientControls';

export function AmbientSection() {
  const isPro = useAppSelector(selectIsPro);
  const proLabel = useStrings(commonStrings).pro;
  return (
    <>
      <SectionTitle title={useStrings(listeningStrings).ambient.title}>
        {!isPro && <Badge label={proLabel} isPremium />}
      </SectionTitle>
      <AmbientControls />
    </>
  );
}
