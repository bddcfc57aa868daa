import type { Player, Team } from '../schemas/basics.schema';
import type { Position } from '../vocabulary';

const SURNAMES = {
    away: 'Fujii藤井 Sano佐野 Wada和田 Morioka森岡 Takase高瀬 Inoue井上 Kaneda金田 Oishi大石 Nomura野村 Hayami速水 Shiba柴 Kuroki黒木 Oda織田 Endo遠藤 Hirai平井 Tsuji辻',
    home: 'Kubo久保 Ishii石井 Nagai永井 Ueno上野 Ogawa小川 Seto瀬戸 Hori堀 Aoyagi青柳 Mikami三上 Yasuda安田 Noda野田 Sakai酒井 Kitano北野 Koga古賀 Mizuno水野 Imai今井',
};
const GIVEN_NAMES = 'Ren蓮 Sota颯太 Kaito海斗 Riku陸 Yuma悠真 Haru晴 Itsuki樹 Minato湊';

export const BATTING_POSITIONS: Position[] = ['CF', '2B', 'RF', '1B', 'LF', '3B', 'SS', 'C', 'DH'];

/** Nine batters, three substitutes and four pitchers. */
export const ROLES = [...'123456789'].map((slot) => `b${slot}`).concat('s1', 's2', 's3', 'p1', 'p2', 'p3', 'p4');

function nameAt(names: string, index: number): { en: string; ja: string } {
    const list = names.split(' ');
    const [, en = '', ja = ''] = /^(\w+)(.+)$/.exec(list[index % list.length] ?? '') ?? [];
    return { en, ja };
}

/** Made-up players with ids such as `<team id>-b4`. Batters 1, 3 and 5 bat left, batter 2 both ways, and pitcher 2 throws left. */
export function squadOf(team: Team, side: keyof typeof SURNAMES): Player[] {
    return ROLES.map((role, index) => {
        const [surname, given] = [nameAt(SURNAMES[side], index), nameAt(GIVEN_NAMES, index)];
        const isLeftHanded = ['b1', 'b3', 'b5', 'p2'].includes(role);
        return {
            id: `${team.id}-${role}`,
            teamId: team.id,
            name: `${given.en} ${surname.en}`,
            shortName: surname.en,
            nameJa: `${surname.ja} ${given.ja}`,
            shortNameJa: surname.ja,
            number: String(index * 3 + 1),
            bats: role === 'b2' ? 'S' : isLeftHanded ? 'L' : 'R',
            throws: role === 'p2' ? 'L' : 'R',
            position: role.startsWith('p') ? 'P' : (BATTING_POSITIONS[index] ?? 'OF'),
            isJapanese: true,
        };
    });
}
