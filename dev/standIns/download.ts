import type { ShareDownload } from '@/services/download';

export const saveInBrowser: ShareDownload = async ({ url, token, fileName }) => {
  const reply = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
  if (!reply.ok) throw new Error(`The download answered ${reply.status}`);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await reply.blob());
  link.download = fileName;
  link.click();
};
