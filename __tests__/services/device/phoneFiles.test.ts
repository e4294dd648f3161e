import { phoneFiles } from '../../../src/services/device/phoneFiles';

const mockGetDocument = jest.fn();
const mockReadText = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => mockGetDocument() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 42, text: mockReadText })) }));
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
});
