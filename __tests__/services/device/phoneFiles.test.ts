import { phoneFiles } from '../../../src/services/device/phoneFiles';

const mockGetDocument = jest.fn();
const mockReadText = jest.fn();
const mockReadBytes = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => mockGetDocument() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ size: 42, text: mockReadText, bytes: mockReadBytes })),
}));
jest.mock('expo-sharing', () => ({}));

describe('phoneFiles.pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    mockGetDocument.mockResolvedValue({ canceled: true, assets: null });
    expect(await phoneFiles.pickFile()).toBeNull();
  });

  it.each([
    [7, 7],
    [undefined, 42],
  ])('for picker size %s reports sizeBytes %i without reading', async (size, sizeBytes) => {
    mockGetDocument.mockResolvedValue({ assets: [{ name: 'diary.csv', uri: 'file:///1', size }] });
    expect(await phoneFiles.pickFile()).toMatchObject({ name: 'diary.csv', sizeBytes });
    expect(mockReadText).not.toHaveBeenCalled();
  });

  it('substitutes U+FFFD for invalid UTF-8 when the platform rejects the file', async () => {
    mockGetDocument.mockResolvedValue({ assets: [{ name: 'diary.csv', uri: 'file:///1' }] });
    mockReadText.mockRejectedValueOnce(new Error('NSFileReadUnknownStringEncodingError'));
    mockReadBytes.mockResolvedValueOnce(Buffer.from('Café,1', 'latin1'));
    const file = await phoneFiles.pickFile();
    expect(await file?.readText()).toBe('Caf\uFFFD,1');
  });
});
