import { type ReactNode, useEffect, useId } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Copy } from './Copy';
import { Pile, WrappingRow } from './layout';
import { TextBox, type TextBoxProps } from './TextBox';

export interface FieldProps extends TextBoxProps {
  error?: string;
  required?: boolean;
  /** A control that shares the input's row. */
  beside?: ReactNode;
}

/** An input with its label above, unless a placeholder shows it, and its error below. */
export function Field({ error, required, beside, ...box }: FieldProps): ReactNode {
  const errorId = useId();
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <Pile $gap={5}>
      {!box.placeholder && (
        <Copy aria-hidden $style="label">
          {box.label}
          {required && (
            <Copy $style="label" $color="error">
              {' *'}
            </Copy>
          )}
        </Copy>
      )}
      <WrappingRow>
        <TextBox
          {...box}
          invalid={Boolean(error)}
          aria-required={required}
          aria-describedby={error && errorId}
        />
        {beside}
      </WrappingRow>
      {error !== undefined && (
        <Copy id={errorId} role="alert" $style="detail" $color="error">
          {error}
        </Copy>
      )}
    </Pile>
  );
}
