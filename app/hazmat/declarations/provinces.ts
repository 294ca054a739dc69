import { foldText } from '@/utils/text';

// In the order of their plate codes, from 01.
const PROVINCE_NAMES = `
  Adana Adıyaman Afyonkarahisar Ağrı Amasya Ankara Antalya Artvin Aydın Balıkesir
  Bilecik Bingöl Bitlis Bolu Burdur Bursa Çanakkale Çankırı Çorum Denizli
  Diyarbakır Edirne Elazığ Erzincan Erzurum Eskişehir Gaziantep Giresun Gümüşhane Hakkâri
  Hatay Isparta Mersin İstanbul İzmir Kars Kastamonu Kayseri Kırklareli Kırşehir
  Kocaeli Konya Kütahya Malatya Manisa Kahramanmaraş Mardin Muğla Muş Nevşehir
  Niğde Ordu Rize Sakarya Samsun Siirt Sinop Sivas Tekirdağ Tokat
  Trabzon Tunceli Şanlıurfa Uşak Van Yozgat Zonguldak Aksaray Bayburt Karaman
  Kırıkkale Batman Şırnak Bartın Ardahan Iğdır Yalova Karabük Kilis Osmaniye
  Düzce`
  .trim()
  .split(/\s+/);

export const PROVINCE_OPTIONS = PROVINCE_NAMES.map((label, index) => ({ value: index + 1, label }));

export function findProvinceName(code: number | null | undefined): string | undefined {
  return code ? PROVINCE_NAMES[code - 1] : undefined;
}

export function findProvinceCode(name: string): number | undefined {
  return PROVINCE_OPTIONS.find(({ label }) => foldText(label) === foldText(name))?.value;
}
