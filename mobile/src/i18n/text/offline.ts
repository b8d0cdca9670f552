const en = {
  offlineSince: "You're offline. Last updated: {{time}}.",
  notRefreshed: "This couldn't be refreshed. Last updated: {{time}}.",
  updating: 'Updating',
  slow: 'Still fetching the latest',
  storageFailed: "The app couldn't open its data. Free some space on the phone, then try again.",
};

const id: typeof en = {
  offlineSince: 'Anda sedang offline. Terakhir diperbarui: {{time}}.',
  notRefreshed: 'Data gagal diperbarui. Terakhir diperbarui: {{time}}.',
  updating: 'Memperbarui',
  slow: 'Masih mengambil data terbaru',
  storageFailed: 'Aplikasi gagal membuka datanya. Kosongkan sebagian memori HP, lalu coba lagi.',
};

export const offline = { en, id };
