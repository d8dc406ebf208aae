import { screen } from '@testing-library/react-native';

const listTextElements = () => screen.container.queryAll(({ type }) => type === 'Text');

/**
 * Returns a function that lists the texts that have rendered since this call, on covered screens too. A render gives
 * a host element a new props object.
 */
export function trackRenderedTexts(): () => string[] {
  const initialProps = new Set(listTextElements().map(({ props }) => props));
  return () =>
    listTextElements()
      .filter(({ props }) => !initialProps.has(props))
      .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));
}
