declare module "tesseract.js-core/tesseract-core-simd-lstm" {
  type Api = {
    Init: (folder: null, language: string, engineMode: number) => number;
    SetVariable: (name: string, value: string) => boolean;
    SetPageSegMode: (mode: number) => void;
    /** Reads the picture at /input. */
    SetImageFile: (exifOrientation: number, radians: number) => number;
    Recognize: (monitor: null) => number;
    GetTSVText: () => string;
  };

  export default function load(options: {
    wasmBinary: Uint8Array;
    printErr: (message: string) => void;
  }): Promise<{ FS: { writeFile: (path: string, data: Uint8Array) => void }; TessBaseAPI: new () => Api }>;
}

declare module "pdfjs-dist/legacy/build/pdf.worker.mjs";
declare module "core-js/actual/*";
