import type { Files } from '../../src/services/Services';
import type { OutgoingFile } from '../../src/types/sharing';
import type { Surroundings } from '../Surroundings';

const chooseFile = (): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    document.body.append(input);
    input.click();
  });

const download = ({ fileName, contents }: OutgoingFile): void => {
  const href = URL.createObjectURL(
    new Blob([contents], { type: 'application/json' }),
  );
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
  URL.revokeObjectURL(href);
};

export const createFiles = (surroundings: Surroundings): Files => ({
  async pick() {
    const file = await chooseFile();
    return file
      ? {
          sizeBytes: file.size,
          readText: async () =>
            new TextDecoder('utf-8', { fatal: true }).decode(
              await file.arrayBuffer(),
            ),
        }
      : null;
  },
  async mail(file) {
    if (!surroundings.state.hasMailAccount) {
      return 'noAccount';
    }
    surroundings.note(`Mail composer: ${file.summary}`);
    download(file);
    return 'opened';
  },
  async offerInShareSheet(file) {
    surroundings.note(`Share sheet: ${file.fileName}`);
    download(file);
  },
});
