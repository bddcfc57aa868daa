import type en from '../en/tracking';

export default {
    spin: '{{rpm}}回転',
    break: '変化{{directions}}cm',
    exitSpeed: '{{speed}}km/h',
    launch: '{{degrees}}°',
    carry: '{{meters}}m',
    offTheBat: '打球 {{figures}}',
    sky: { clear: '晴れ', partly_cloudy: '晴れ時々曇り', cloudy: '曇り', drizzle: '小雨', rain: '雨', snow: '雪', indoors: '屋内' },
    temperature: '{{celsius}}℃',
    wind: '{{direction}}風{{speed}}m/s',
    blowing: {
        out: 'センター方向への',
        outToRight: 'ライト方向への',
        leftToRight: 'レフトからライトへの',
        inFromLeft: 'レフトからの',
        in: 'センターからの',
        inFromRight: 'ライトからの',
        rightToLeft: 'ライトからレフトへの',
        outToLeft: 'レフト方向への',
    },
} satisfies typeof en;
