import { act, renderHook } from '@testing-library/react-native';
import { createBlobFileSystem } from '../../../dev/platform/blobFileSystem';
import { createMemoryPlatform } from '../../../dev/platform/createMemoryPlatform';
import { createMemoryCapture } from '../../../dev/platform/memoryCapture';
import { PlatformContext } from '../../../src/components/PlatformContext';
import { useDocumentDraft } from '../../../src/screens/DocumentCapture/useDocumentDraft';

function renderDraft() {
  const fileSystem = createBlobFileSystem();
  const platform = createMemoryPlatform(createMemoryCapture(fileSystem));
  const { result } = renderHook(useDocumentDraft, {
    wrapper: ({ children }) => <PlatformContext value={platform}>{children}</PlatformContext>,
  });

  async function scanPages(index: number, pageTexts: string[]) {
    const uris = pageTexts.map(text => fileSystem.addTemporaryImage(new Blob([text])));
    platform.documentScanner.scanPages = async () => uris;
    await act(() => result.current.capturePages(index));
  }

  function readPages() {
    const { pages } = result.current;
    return Promise.all(pages.map(page => fileSystem.readTemporaryImage(page.image.uri).text()));
  }

  return { result, scanPages, readPages };
}

test('moves the selected page', async () => {
  const { result, scanPages, readPages } = renderDraft();
  await scanPages(0, ['first', 'second', 'third']);

  act(() => result.current.moveSelectedPage(1));

  expect(await readPages()).toEqual(['second', 'first', 'third']);
});

test('removes the selected page', async () => {
  const { result, scanPages, readPages } = renderDraft();
  await scanPages(0, ['first', 'second']);
  act(() => result.current.selectPage(1));

  act(() => result.current.removeSelectedPage());

  expect(await readPages()).toEqual(['first']);
});

test('a retake replaces its page', async () => {
  const { scanPages, readPages } = renderDraft();
  await scanPages(0, ['blurred', 'second']);

  await scanPages(0, ['sharp']);

  expect(await readPages()).toEqual(['sharp', 'second']);
});

test('a cancelled retake keeps its page', async () => {
  const { scanPages, readPages } = renderDraft();
  await scanPages(0, ['first']);

  await scanPages(0, []);

  expect(await readPages()).toEqual(['first']);
});

test('a scan of eleven pages keeps ten and reports the limit', async () => {
  const { result, scanPages } = renderDraft();

  await scanPages(0, Array(11).fill('page'));

  expect(result.current.pages).toHaveLength(10);
  expect(result.current.error).toMatchObject({ code: 'too_many_pages' });
});
