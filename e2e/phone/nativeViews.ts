import { SAFE_AREA, WINDOW, withDefaults } from './nativeModules';

interface NativeView {
    tag: number;
    type: string;
    /** Only those that reach the native side. */
    props: Record<string, unknown>;
    fiber: { memoizedProps: Record<string, unknown> };
    children: NativeView[];
}

const withDescendants = (view: NativeView): NativeView[] => [view, ...view.children.flatMap(withDescendants)];
const textOf = (views: NativeView[]) => views.map(({ type, props }) => (type === 'RCTRawText' ? props.text : '')).join('');

/** Stands in for Fabric, React Native's renderer. It keeps the tree of views, and draws nothing. */
export class NativeViews {
    private roots: NativeView[] = [];
    private readonly measured = new Set<number>();
    private dispatch: (fiber: unknown, name: string, event: object) => void;

    readonly manager = withDefaults({
        createNode: (tag, type, _root, props, fiber) => ({ tag, type, props: { ...props }, fiber, children: [] }),
        cloneNodeWithNewChildren: (view) => ({ ...view, children: [] }),
        cloneNodeWithNewProps: (view, props) => ({ ...view, props: { ...view.props, ...props } }),
        cloneNodeWithNewChildrenAndProps: (view, props) => ({ ...view, props: { ...view.props, ...props }, children: [] }),
        appendChild: (parent, child) => parent.children.push(child),
        createChildSet: () => [],
        appendChildToSet: (set, child) => set.push(child),
        completeRoot: (_root, set) => (this.roots = set),
        registerEventHandler: (dispatch) => (this.dispatch = dispatch),
    });

    get all() {
        return this.roots.flatMap(withDescendants);
    }

    get text() {
        return textOf(this.all);
    }

    /** Tells new views their size, for those that wait to know it. */
    layOut() {
        for (const { tag, type, props, fiber } of this.all.filter((view) => !this.measured.has(view.tag))) {
            this.measured.add(tag);
            if (type === 'RNCSafeAreaProvider') this.dispatch(fiber, 'topInsetsChange', SAFE_AREA);
            if (props.onLayout) this.dispatch(fiber, 'topLayout', { layout: WINDOW });
        }
    }

    /** False if there is no text field. */
    type(text: string) {
        const field = this.all.find(({ type }) => type.includes('TextInput'));
        if (field) this.dispatch(field.fiber, 'topChange', { text, eventCount: 1 });
        return field !== undefined;
    }

    /** False if there is no such button. */
    press(name: RegExp) {
        const button = this.all.findLast(
            (view) =>
                /button|radio/.test(`${view.props.role} ${view.props.accessibilityRole}`) &&
                name.test(view.props.accessibilityLabel ?? textOf(withDescendants(view)))
        );
        if (!button) return false;
        // Each button has a spot of its own, or two presses would be a double tap.
        const touch = { identifier: 0, target: button.tag, pageX: 44 * button.tag, pageY: 0, timestamp: 1 };
        this.dispatch(button.fiber, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
        this.dispatch(button.fiber, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
        return true;
    }
}
