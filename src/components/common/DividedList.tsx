import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Divider } from './Divider';

/** Puts a `Divider` between each two of its children. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}
