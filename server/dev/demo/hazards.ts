import type { Role } from '../../src/api.js';

/** Likelihood and severity, then Fine-Kinney's frequency. */
type Factors = [likelihood: number, severity: number, frequency?: number];

export interface DemoHazard {
  hazard: string;
  controls: string;
  factors: Factors;
  residualFactors?: Factors;
  photoName?: string;
  action?: { description: string; owner: Role; dueInDays: number };
}

export const FILLING_HAZARDS: DemoHazard[] = [
  {
    hazard: 'Konveyör tahrik tamburunda koruyucu yok',
    controls: 'Uyarı levhası, operatör bilgilendirmesi',
    factors: [4, 4],
    residualFactors: [1, 4],
    action: { description: 'Konveyör tahrikine sabit koruyucu takılacak', owner: 'field', dueInDays: -3 },
  },
  {
    hazard: 'Solvent dolumunda statik elektrikle tutuşma',
    controls: 'Topraklama maşası, antistatik ayakkabı',
    factors: [3, 5],
    residualFactors: [1, 5],
    action: { description: 'Topraklama yokken pompayı durduran kilit kurulacak', owner: 'ops', dueInDays: 24 },
  },
  {
    hazard: 'Dolum ağzında solvent buharı solunması',
    controls: 'Lokal emiş, A2 filtreli yarım yüz maske',
    factors: [4, 3],
    residualFactors: [2, 3],
  },
  { hazard: '25 kg’lık bidonların elle istiflenmesi', controls: 'İki saatte bir rotasyon', factors: [4, 3] },
  { hazard: 'Dökülen ürün nedeniyle kaygan zemin', controls: 'Döküntü kiti, kaymaz taban', factors: [3, 3] },
  { hazard: 'Kapak sıkma makinesinde gürültü', controls: 'Kulak koruyucu, yıllık odyometri', factors: [3, 2] },
  { hazard: 'Etiket bıçağıyla el kesilmesi', controls: 'Emniyetli maket bıçağı', factors: [2, 2] },
];

export const TANK_FARM_HAZARDS: DemoHazard[] = [
  {
    hazard: 'Tanker boşaltımında taşma ve yangın',
    controls: 'Seviye göstergesi, taşma havuzu, köpüklü söndürme',
    factors: [3, 40, 6],
    residualFactors: [0.2, 40, 6],
    photoName: 'tank-farm.jpg',
    action: { description: 'Tanklara bağımsız yüksek seviye kesicisi takılacak', owner: 'admin', dueInDays: 12 },
  },
  { hazard: 'Numune alırken tanker üstünden düşme', controls: 'Yaşam hattı, emniyet kemeri', factors: [1, 15, 6] },
  { hazard: 'Tank temizliğinde oksijen yetersizliği', controls: 'Giriş izni, gaz ölçümü', factors: [3, 15, 1] },
  { hazard: 'Hortum sökerken ürün sıçraması', controls: 'Yüz siperi, göz duşu', factors: [1, 3, 6] },
];

export const LABORATORY_HAZARDS: DemoHazard[] = [
  { hazard: 'Derişik asit seyreltirken sıçrama', controls: 'Çeker ocak, gözlük, önlük', factors: [2, 4] },
  { hazard: 'Gaz tüplerinin devrilmesi', controls: 'Zincirle sabitleme', factors: [1, 4] },
  { hazard: 'Kırık cam malzemeyle kesilme', controls: 'Kesici atık kutusu', factors: [3, 2] },
];

export const WAREHOUSE_HAZARDS: DemoHazard[] = [
  {
    hazard: 'Raf koridorlarında forklift ile yayanın çarpışması',
    controls: 'Hız sınırı, geri vites ikazı',
    factors: [3, 5],
    residualFactors: [2, 4],
    photoName: 'warehouse.jpg',
    action: { description: 'Forkliftlere mavi ışık, koridor başlarına ayna takılacak', owner: 'safety', dueInDays: 16 },
  },
  { hazard: 'Üst raflardan malzeme düşmesi', controls: 'Streçleme, raf arkası file', factors: [3, 4] },
  { hazard: 'Akü şarjında hidrojen birikmesi', controls: 'Havalandırmalı şarj odası', factors: [1, 5] },
];
