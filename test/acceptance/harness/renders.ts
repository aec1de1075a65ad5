/** The part of a React fiber that React DevTools reads to highlight updates. */
interface Fiber {
  type: unknown;
  flags: number;
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
}

export interface RenderReport {
  /** The render count of each component that rendered while none of its ancestors did. */
  rootRenderCounts: Record<string, number>;
  /** The name of every function or class component that rendered. */
  componentNames: Set<string>;
}

const PERFORMED_WORK_FLAG = 1;

function collectRenders(fiber: Fiber, report: RenderReport, isInRenderedSubtree: boolean): void {
  const hasRendered = typeof fiber.type === 'function' && (fiber.flags & PERFORMED_WORK_FLAG) !== 0;
  if (hasRendered) {
    const { name } = fiber.type as () => unknown;
    report.componentNames.add(name);
    if (!isInRenderedSubtree) {
      report.rootRenderCounts[name] = (report.rootRenderCounts[name] ?? 0) + 1;
    }
  }
  // React reuses the children of a skipped subtree, whose flags are those of an earlier commit.
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) {
    collectRenders(child, report, isInRenderedSubtree || hasRendered);
  }
}

const devToolsHook = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_rendererId: number, _root: { current: Fiber }) => {},
};

/** React looks for the hook once, when the renderer loads. */
export function installRenderRecorder(): void {
  Object.assign(globalThis, { __REACT_DEVTOOLS_GLOBAL_HOOK__: devToolsHook });
}

/** Returns the components that React renders during `interaction`. */
export async function recordRenders(interaction: () => Promise<void>): Promise<RenderReport> {
  const report: RenderReport = { rootRenderCounts: {}, componentNames: new Set() };
  devToolsHook.onCommitFiberRoot = (_rendererId, root) =>
    collectRenders(root.current, report, false);
  await interaction();
  devToolsHook.onCommitFiberRoot = () => {};
  return report;
}
