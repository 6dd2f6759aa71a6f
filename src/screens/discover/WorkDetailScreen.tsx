import { useEffect } from 'react';
import { View } from 'react-native';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackTitleBar } from '../../components/TitleBar';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { ScreenProps } from '../../navigation/routes';
import { recordWorkView } from '../../store/discoverSlice';
import { DownloadControl } from './components/DownloadControl';
import { NotFoundPage } from './components/NotFoundPage';
import { OcrNotice } from './components/OcrNotice';
import { RelatedWorks } from './components/RelatedWorks';
import { ShelfActions } from './components/ShelfActions';
import { WorkCredits } from './components/WorkCredits';
import { WorkHeader } from './components/WorkHeader';

export function WorkDetailScreen({ route }: ScreenProps<'WorkDetail'>) {
  const dispatch = useAppDispatch();
  const work = useCatalogue().getWork(route.params.workId);

  useEffect(() => {
    if (work) {
      dispatch(recordWorkView(work.id));
    }
  }, [dispatch, work]);

  if (!work) {
    return <NotFoundPage />;
  }
  return (
    <Screen>
      <StackTitleBar />
      <ScreenScrollView>
        <WorkHeader work={work} />
        <View className="mt-5 gap-2.5 px-gutter">
          <DownloadControl work={work} />
          <ShelfActions workId={work.id} />
          {work.source === 'library' && <OcrNotice />}
        </View>
        <WorkCredits work={work} />
        <RelatedWorks work={work} />
      </ScreenScrollView>
    </Screen>
  );
}
