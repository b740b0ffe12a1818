import { Label } from '../Basics/Label';

export const ErrorText = ({ message }: { message?: string }) =>
  message ? (
    <Label role="alert" aria-live="polite" ink="danger">
      {message}
    </Label>
  ) : null;
