import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

function assertStringsInsideText(node, parentType) {
  if (typeof node === 'string' && parentType !== 'Text') {
    throw new Error(`The string "${node}" in <${parentType}> must be rendered within a <Text>`);
  }
  node?.children?.forEach((child) => assertStringsInsideText(child, node.type));
}

/**
 * Renders `element`, and throws after any commit with a string outside `<Text>`. That is an error
 * on a phone, but the browser and the test renderer accept it.
 */
export function renderWithTextCheck(element) {
  let result = null;
  const checkTree = () =>
    [result?.toJSON()].flat().forEach((node) => assertStringsInsideText(node));

  result = render(
    <Profiler id="textCheck" onRender={checkTree}>
      {element}
    </Profiler>,
  );
  checkTree();
}
