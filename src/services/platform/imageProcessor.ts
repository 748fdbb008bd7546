export interface ImageFile {
  uri: string;
  width: number;
  height: number;
  byteCount: number;
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ResizeOptions {
  maxEdgeLength: number;
  /** JPEG quality, from 0 to 100. */
  quality: number;
  /** Clockwise, in degrees. */
  rotation?: 0 | 90;
}

/** Each function leaves its source intact and writes a temporary image. */
export interface ImageProcessor {
  /** Returns an upright JPEG without EXIF data, never larger than the source. */
  resize(uri: string, options: ResizeOptions): Promise<ImageFile>;
  /** Returns the URI of `area`, in pixels, of an image that `resize` produced. */
  crop(uri: string, area: Rectangle): Promise<string>;
}
