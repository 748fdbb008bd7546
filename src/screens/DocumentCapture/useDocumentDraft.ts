import { useState } from 'react';
import { useImageTask } from '../../components/media/useImageTask';
import { usePlatform } from '../../components/PlatformContext';
import { AppError } from '../../domain/errors';
import { MAX_PAGE_COUNT } from '../../domain/media';
import { fitToUploadLimits } from '../../services/media/imagePreparation';
import type { ImageFile, Rectangle } from '../../services/platform/imageProcessor';
import { convertToPixels, GUIDE_AREA, WHOLE_IMAGE } from './cropArea';

/** A source is larger than a page, so that a cropped page keeps its full resolution. */
const SOURCE_OPTIONS = { maxEdgeLength: 3200, quality: 92 };

export interface DraftPage {
  /** What is saved. */
  image: ImageFile;
  /** The uncropped image, so that a crop can be widened again. */
  source: ImageFile;
  area: Rectangle;
}

/** `index` is where the new page goes: the page count to append, or less to replace a page. */
export type CaptureStep =
  | { name: 'review' }
  | { name: 'camera'; index: number }
  | { name: 'crop'; index: number; source: ImageFile; area: Rectangle };

export interface DocumentDraft extends ReturnType<typeof useImageTask> {
  pages: readonly DraftPage[];
  selectedIndex: number;
  step: CaptureStep;
  setStep(step: CaptureStep): void;
  selectPage(index: number): void;
  /** Opens the scanner, or the camera on a device without one. */
  capturePages(index: number): Promise<void>;
  photographPage(index: number, takePicture: () => Promise<string>): Promise<void>;
  rotateSource(index: number, source: ImageFile, rotatedArea: Rectangle): Promise<void>;
  cropPage(index: number, source: ImageFile, area: Rectangle): Promise<void>;
  moveSelectedPage(offset: -1 | 1): void;
  removeSelectedPage(): void;
}

/** The pages of a document that is not saved yet. */
export function useDocumentDraft(): DocumentDraft {
  const { documentScanner, imageProcessor } = usePlatform();
  const task = useImageTask();
  const [pages, setPages] = useState<readonly DraftPage[]>([]);
  const [selectedIndex, selectPage] = useState(0);
  const [step, setStep] = useState<CaptureStep>({ name: 'review' });

  function splicePages(index: number, newPages: readonly DraftPage[]): void {
    setPages([...pages.slice(0, index), ...newPages, ...pages.slice(index + 1)]);
    selectPage(index);
    setStep({ name: 'review' });
  }

  async function scanPages(index: number): Promise<void> {
    const capacity = MAX_PAGE_COUNT - pages.length + (index < pages.length ? 1 : 0);
    const uris = await documentScanner.scanPages(capacity).catch(() => null);
    if (uris === null) {
      setStep({ name: 'camera', index });
      return;
    }
    const newPages: DraftPage[] = [];
    // One at a time, since a decoded image takes tens of megabytes.
    for (const uri of uris.slice(0, capacity)) {
      const image = await fitToUploadLimits(imageProcessor, uri);
      newPages.push({ image, source: image, area: WHOLE_IMAGE });
    }
    if (newPages.length > 0) {
      splicePages(index, newPages);
    }
    if (uris.length > capacity) {
      throw new AppError(
        'too_many_pages',
        `Scanned ${uris.length} pages; capacity is ${capacity}.`,
      );
    }
  }

  return {
    ...task,
    pages,
    selectedIndex,
    step,
    setStep,
    selectPage,
    capturePages: index => task.runTask(() => scanPages(index)),
    photographPage: (index, takePicture) =>
      task.runTask(async () => {
        const source = await imageProcessor.resize(await takePicture(), SOURCE_OPTIONS);
        setStep({ name: 'crop', index, source, area: GUIDE_AREA });
      }),
    rotateSource: (index, { uri }, area) =>
      task.runTask(async () => {
        const source = await imageProcessor.resize(uri, { ...SOURCE_OPTIONS, rotation: 90 });
        setStep({ name: 'crop', index, source, area });
      }),
    cropPage: (index, source, area) =>
      task.runTask(async () => {
        const uri = await imageProcessor.crop(source.uri, convertToPixels(area, source));
        splicePages(index, [{ image: await fitToUploadLimits(imageProcessor, uri), source, area }]);
      }),
    moveSelectedPage(offset) {
      const reordered = [...pages];
      reordered.splice(selectedIndex + offset, 0, ...reordered.splice(selectedIndex, 1));
      setPages(reordered);
      selectPage(selectedIndex + offset);
    },
    removeSelectedPage() {
      splicePages(selectedIndex, []);
      selectPage(Math.max(selectedIndex - 1, 0));
    },
  };
}
