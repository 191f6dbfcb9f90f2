import { screen } from '@testing-library/react-native';

function getRootFiber() {
  let fiber = screen.root.unstable_fiber;
  while (fiber.return) fiber = fiber.return;
  return fiber.stateNode.current;
}

/** The outermost descendants of `parent` that are components and satisfy `predicate`. */
function findComponentFibers(parent, predicate) {
  const fibers = [];
  for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
    const isMatch = typeof fiber.type === 'function' && predicate(fiber);
    fibers.push(...(isMatch ? [fiber] : findComponentFibers(fiber, predicate)));
  }
  return fibers;
}

/**
 * The names of the outermost components that render during `action`. A render gives a component a
 * new props object or a new list of hooks.
 */
export async function findRenderedComponents(action: () => Promise<unknown>) {
  const previousObjects = new Set();
  findComponentFibers(getRootFiber(), (fiber) => {
    previousObjects.add(fiber.memoizedProps).add(fiber.memoizedState);
    return false;
  });
  await action();
  return findComponentFibers(
    getRootFiber(),
    (fiber) =>
      !previousObjects.has(fiber.memoizedProps) || !previousObjects.has(fiber.memoizedState),
  ).map((fiber) => fiber.type.name);
}
