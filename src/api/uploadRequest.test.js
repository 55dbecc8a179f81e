import { createUploadRequest } from './uploadRequest';

const OPTIONS = { url: '/imports', document: { formPart: 'file content' }, fields: { options: '{}' } };

test('the form holds the document and the fields', () => {
  const { data } = createUploadRequest(OPTIONS);
  expect([...data.entries()]).toEqual([
    ['file', 'file content'],
    ['options', '{}'],
  ]);
});

test('progress is reported as a fraction', () => {
  const onProgress = jest.fn();
  createUploadRequest({ ...OPTIONS, onProgress }).onUploadProgress({ loaded: 5, total: 10, progress: 0.5 });
  expect(onProgress).toHaveBeenCalledWith(0.5);
});
