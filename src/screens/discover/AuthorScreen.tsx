import { useMemo } from 'react';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { ScreenProps } from '../../navigation/routes';
import { NotFoundPage } from './components/NotFoundPage';
import { WorkListPage } from './components/WorkListPage';
import { formatAuthorFacts } from './formatAuthorFacts';

export function AuthorScreen({ route }: ScreenProps<'Author'>) {
  const { authorId } = route.params;
  const catalogue = useCatalogue();
  const author = catalogue.getAuthor(authorId);
  const workIds = useMemo(() => catalogue.getAuthorWorkIds(authorId), [authorId, catalogue]);
  return author ? (
    <WorkListPage title={author.name} description={formatAuthorFacts(author)} workIds={workIds} />
  ) : (
    <NotFoundPage />
  );
}
