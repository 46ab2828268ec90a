export interface Success<Data> {
  data: Data;
}

/** `next` goes back as `?cursor=`, and is null on the last page. */
export interface Page<Row> {
  data: Row[];
  next: string | null;
}

export interface Failure {
  error: {
    code: string;
    /** Fit to show to the member. */
    message: string;
    /** A message for each field that was refused, by the field's name. */
    details?: Record<string, string>;
  };
}
