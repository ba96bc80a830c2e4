/** Opens the browser's file dialog. Resolves to no files on cancel. */
export function chooseFiles(
  attributes: Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>,
): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' }, attributes);
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function pickDocumentInBrowser(): Promise<string | null> {
  const [file] = await chooseFiles({});
  return file ? URL.createObjectURL(file) : null;
}
