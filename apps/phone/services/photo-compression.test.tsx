import { compressPhoto } from './photo-compression';

const mockManipulate = jest.fn();
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  __esModule: true,
  default: { manipulate: (uri) => mockManipulate(uri) },
}));

/** The native context: `resize` keeps the ratio when given one side, and each render is a new bitmap to release. */
function decodesAs(size: { width: number; height: number } | null) {
  const native = { saved: [], held: 1 };
  const release = () => native.held--;
  mockManipulate.mockReturnValue({
    release,
    resize({ width, height }) {
      const scale = width ? width / size!.width : height / size!.height;
      size = { width: Math.round(size!.width * scale), height: Math.round(size!.height * scale) };
    },
    async renderAsync() {
      if (!size) throw new Error('Could not load the image');
      const rendered = size;
      native.held++;
      const saveAsync = async (options) => {
        native.saved.push({ ...rendered, ...options });
        return { uri: 'file:///cache/small.jpg' };
      };
      return { ...rendered, release, saveAsync };
    },
  });
  return native;
}

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [800, 600, 800, 600],
])('%i × %i becomes a JPEG of %i × %i', async (fromWidth, fromHeight, width, height) => {
  const native = decodesAs({ width: fromWidth, height: fromHeight });
  expect(await compressPhoto('file:///cache/original.heic')).toBe('file:///cache/small.jpg');
  expect(mockManipulate).toHaveBeenLastCalledWith('file:///cache/original.heic');
  expect(native).toEqual({ saved: [{ width, height, format: 'jpeg', compress: 0.8 }], held: 0 });
});

test('a file that is no picture is refused, and leaves nothing in memory', async () => {
  const native = decodesAs(null);
  await expect(compressPhoto('file:///cache/notes.txt')).rejects.toThrow();
  expect(native).toEqual({ saved: [], held: 0 });
});
