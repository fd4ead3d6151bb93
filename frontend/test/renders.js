// Watches React's commits through the hook that its developer tools use. Import this first.
const PERFORMED_WORK = 1;

let rendered = [];

function visit(fiber) {
  const before = fiber.alternate;
  if (!before || fiber.flags & PERFORMED_WORK) {
    rendered.push(fiber.type?.displayName ?? fiber.type?.name ?? String(fiber.type));
  } else if (fiber.child !== before.child) {
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  }
}

global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_renderer, root) => visit(root.current),
};

/** The names of the outermost components that rendered during `work`, once for each render. */
export async function rendersDuring(work) {
  rendered = [];
  await work();
  return rendered;
}
