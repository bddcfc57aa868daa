// Runs in the page. It lays the app's views out again with Yoga, the engine that a phone uses.
import { loadYoga, type Node, type Yoga } from 'yoga-layout/load';
import { applyStyle, flatten } from './yogaStyle';

const TOLERANCE = 3;
const SETTLE_MS = 300;
const FORWARD_REF = 11;
/** What a phone draws as one view, at a size that is not Yoga's to work out. */
const NATIVE_VIEWS = 'svg, video, input, textarea, :has(> input[role=switch])';

interface Box {
    element: HTMLElement;
    style: Record<string, string | number>;
    node: Node;
    children: Box[];
}

/** Each element's style as the app wrote it. CSS has lost the difference between, say, `flex` and `flexGrow`. */
function readStyles() {
    const styles = new Map();
    function visit(first, style) {
        for (let fiber = first; fiber; fiber = fiber.sibling) {
            const isElement = fiber.stateNode instanceof Element;
            if (isElement) styles.set(fiber.stateNode, flatten(style));
            visit(fiber.child, isElement ? undefined : fiber.tag === FORWARD_REF ? fiber.memoizedProps.style : style);
        }
    }
    const [, root] = Object.entries(document.getElementById('root')).find(([key]) => key.startsWith('__reactContainer'));
    visit(root.stateNode.current, undefined);
    return styles;
}

/** Text is measured by Chromium for both layouts, so that only the engines differ. */
function measureText(text: HTMLElement, widest: number) {
    const copy = text.cloneNode(true) as HTMLElement;
    const maxWidth = Number.isNaN(widest) ? 'none' : `${widest + 0.1}px`;
    Object.assign(copy.style, { position: 'fixed', inset: '0 auto auto 0', padding: 0, border: 0 });
    Object.assign(copy.style, { width: 'max-content', height: 'auto', minWidth: 0, minHeight: 0, maxWidth });
    const { width, height } = document.body.appendChild(copy).getBoundingClientRect();
    copy.remove();
    return { width, height };
}

function buildBoxes(yoga: Yoga, root: HTMLElement): Box {
    const styles = readStyles();
    const config = yoga.Config.create();
    config.setErrata(yoga.ERRATA_ALL);
    config.setPointScaleFactor(3);

    function build(element): Box {
        const box = { element, style: styles.get(element) ?? {}, node: yoga.Node.create(config), children: [] };
        const { overflow, position } = getComputedStyle(element);
        if (element.matches(NATIVE_VIEWS)) {
            const { width, height } = element.getBoundingClientRect();
            applyStyle(yoga, box.node, { width, height, position });
            return box;
        }
        applyStyle(yoga, box.node, { ...box.style, ...(/auto|scroll/.test(overflow) && { overflow: 'scroll' }) });
        if (element.dir === 'auto') box.node.setMeasureFunc((width) => measureText(element, width));
        else box.children = [...element.children].filter((child) => getComputedStyle(child).display !== 'none').map(build);
        box.children.forEach(({ node }, index) => box.node.insertChild(node, index));
        return box;
    }
    return build(root);
}

/** A box whose size differs is followed down to the innermost that does, which is most often the cause. */
function differencesIn({ element, style, node, children }: Box): string[] {
    if (element.inert || element.matches('svg') || element.style.visibility === 'hidden') return [];
    const inside = children.flatMap(differencesIn);
    if (inside.length > 0) return inside.slice(0, 3);

    const { offsetLeft, offsetTop, offsetWidth, offsetHeight, parentElement } = element;
    const inChromium = [offsetWidth, offsetHeight, offsetLeft + parentElement.clientLeft, offsetTop + parentElement.clientTop];
    const { width, height, left, top } = node.getComputedLayout();
    const inYoga = [width, height, left, top].map(Math.round);
    if (inYoga.every((length, index) => Math.abs(length - inChromium[index]) <= TOLERANCE)) return [];
    const name = `${element.closest('[data-testid]')?.dataset.testid ?? ''} "${element.textContent.slice(0, 30)}"`;
    return [`${name}: width, height, left and top are ${inChromium} in Chromium, ${inYoga} in Yoga. ${JSON.stringify(style)}`];
}

export async function findDifferences(): Promise<string[]> {
    // Rows that a browser skips while they are off screen have only a guessed height.
    document.head.insertAdjacentHTML('beforeend', '<style>* { content-visibility: visible !important }</style>');
    const [yoga] = await Promise.all([loadYoga(), new Promise((resolve) => setTimeout(resolve, SETTLE_MS))]);
    const roots = [...document.querySelectorAll('#root > *, [aria-modal=true]')].filter((root) => root.offsetHeight > 0);
    if (roots.length === 0) return ['Nothing is drawn'];
    return roots.flatMap((root) => {
        const box = buildBoxes(yoga, root);
        box.node.calculateLayout(innerWidth, innerHeight);
        return box.children.flatMap(differencesIn);
    });
}
