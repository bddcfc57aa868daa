import type { Wording } from '@/domain';

// By the source's short name, not its id: a park's name changes with its sponsor.
const ENGLISH_NAMES = new Map([
    ['東京ドーム', 'Tokyo Dome'],
    ['神宮', 'Jingu Stadium'],
    ['横浜', 'Yokohama Stadium'],
    ['バンテリンドーム', 'Vantelin Dome'],
    ['ナゴヤドーム', 'Nagoya Dome'],
    ['甲子園', 'Koshien'],
    ['マツダスタジアム', 'Mazda Stadium'],
    ['ベルーナドーム', 'Belluna Dome'],
    ['メットライフ', 'MetLife Dome'],
    ['エスコンF', 'Es Con Field'],
    ['札幌ドーム', 'Sapporo Dome'],
    ['ZOZOマリン', 'ZOZO Marine'],
    ['京セラD大阪', 'Kyocera Dome'],
    ['ほっと神戸', 'Hotto Motto Field'],
    ['みずほPayPay', 'Mizuho PayPay Dome'],
    ['PayPayドーム', 'PayPay Dome'],
    ['ヤフオクドーム', 'Yafuoku Dome'],
    ['楽天モバイル', 'Rakuten Mobile Park'],
    ['楽天生命パーク', 'Rakuten Seimei Park'],
    ['ナゴヤ球場', 'Nagoya Stadium'],
    ['県営大宮', 'Omiya'],
    ['鎌スタ', 'Kamagaya'],
    ['那覇', 'Naha'],
    ['北谷', 'Chatan'],
    ['浦添', 'Urasoe'],
    ['名護', 'Nago'],
    ['宜野湾', 'Ginowan'],
    ['沖縄', 'Okinawa'],
    ['金武', 'Kin'],
    ['宮崎', 'Miyazaki'],
    ['静岡', 'Shizuoka'],
    ['倉敷', 'Kurashiki'],
    ['北九州', 'Kitakyushu'],
    ['松山', 'Matsuyama'],
    ['鹿児島', 'Kagoshima'],
    ['長崎', 'Nagasaki'],
    ['熊本', 'Kumamoto'],
    ['岐阜', 'Gifu'],
    ['前橋', 'Maebashi'],
    ['新潟', 'Niigata'],
    ['旭川', 'Asahikawa'],
    ['豊橋', 'Toyohashi'],
    ['秋田', 'Akita'],
    ['弘前', 'Hirosaki'],
    ['盛岡', 'Morioka'],
    ['郡山', 'Koriyama'],
    ['富山', 'Toyama'],
    ['金沢', 'Kanazawa'],
    ['京都', 'Kyoto'],
]);

export function parkNamed(shortName: string): Wording | undefined {
    const ja = shortName.normalize('NFKC').trim().slice(0, 100);
    if (!ja || ja === '未定') return undefined;
    const en = ENGLISH_NAMES.get(ja);
    return en ? { en, ja } : { ja };
}
