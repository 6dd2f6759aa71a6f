import { LookupLayer } from '../lookup/LookupLayer';
import { AnnotationSheet } from './annotations/AnnotationSheet';
import { ContentsSheet } from './contents/ContentsSheet';
import { SearchSheet } from './search/SearchSheet';
import { HighlightSheet } from './selection/HighlightSheet';
import { TypeSettingsSheet } from './settings/TypeSettingsSheet';

/** The reader's sheets. Each opens itself from the view state. */
export function ReaderLayers() {
  return (
    <>
      <ContentsSheet />
      <SearchSheet />
      <TypeSettingsSheet />
      <HighlightSheet />
      <AnnotationSheet />
      <LookupLayer />
    </>
  );
}
