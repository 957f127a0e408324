// The interfaces that an entry point implements and passes to App.

/**
 * @typedef {object} Services
 * @property {() => Promise<SqlConnection>} openSqlConnection
 * @property {FileStore} files
 * @property {KeyValueStore} keyValueStore
 * @property {Pick<Crypto, "subtle"|"getRandomValues"|"randomUUID">} crypto
 * @property {Picker} picker
 * @property {ImageNormalizer} imageNormalizer
 * @property {PdfRenderer} pdfRenderer
 * @property {Ocr} ocr
 * @property {ViewCapture} viewCapture
 * @property {Printer} printer
 * @property {Sharing} sharing
 * @property {Links} links
 * @property {Billing} billing
 * @property {import("react").ComponentType<{onLoad: () => void}>} AdSlot Receives no user data.
 * @property {import("react").ComponentType<DatePickerProps>} DatePicker
 * @property {import("react").ComponentType<import("react-native").TextInputProps>} SheetTextInput
 */

/** @typedef {Services & {database: Database}} AppServices The first parameter of every action. */

/**
 * @typedef {object} SqlConnection The subset of expo-sqlite's SQLiteDatabase that the app uses.
 * @property {(sql: string) => Promise<void>} execAsync
 * @property {(sql: string, params: unknown[]) => Promise<{changes: number}>} runAsync
 * @property {(sql: string, params: unknown[]) => Promise<object[]>} getAllAsync
 */

/**
 * @typedef {object} Database Serializes all access to one SqlConnection.
 * @property {<T>(task: (connection: SqlConnection) => Promise<T>) => Promise<T>} read
 * @property {<T>(task: (connection: SqlConnection) => Promise<T>) => Promise<T>} write One transaction.
 * @property {() => number} getRevision Increments on each committed write.
 * @property {(listener: () => void) => () => void} subscribe
 */

/**
 * @typedef {object} FileStore A path is "sources/<name>" (persistent) or "temp/<name>" (cache).
 * @property {(uri: string, path: string) => Promise<void>} copyFromUri
 * @property {(path: string) => Promise<string>} getUri For images and other services. Never stored.
 * @property {(path: string) => Promise<number>} getSize
 * @property {(path: string) => Promise<Uint8Array>} readBytes
 * @property {(path: string) => Promise<FileReaderHandle>} openReader
 * @property {(path: string) => Promise<FileWriterHandle>} openWriter Creates or truncates the file.
 * @property {(path: string) => Promise<void>} deleteFile A missing file is not an error.
 * @property {(directory: "sources"|"temp") => Promise<string[]>} listPaths
 * @property {() => Promise<void>} clearCache Deletes "temp" and the copies other services cached.
 */

/**
 * @typedef {object} FileReaderHandle
 * @property {(byteCount: number) => Promise<Uint8Array>} read Short or empty at the end of the file.
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} FileWriterHandle
 * @property {(bytes: Uint8Array) => Promise<void>} write
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} KeyValueStore
 * @property {(key: string) => Promise<string|null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 */

/** @typedef {{uri: string, name: string, size: number|null}} PickedFile */

/**
 * @typedef {object} Picker Each call resolves to null when cancelled.
 * @property {() => Promise<PickedFile|null>} takePhoto Rejects with code "permissionDenied".
 * @property {() => Promise<PickedFile|null>} pickPhoto Rejects with code "permissionDenied".
 * @property {() => Promise<PickedFile|null>} pickFile Accepts any file type.
 */

/** @typedef {{uri: string, width: number, height: number}} PageImage A cached JPEG, in pixels. */

/**
 * @typedef {object} ImageNormalizer
 * @property {(uri: string, options: {maxSidePixels: number, rotationDegrees?: number}) =>
 *   Promise<PageImage>} normalizeImage Applies the EXIF orientation and drops all metadata.
 */

/**
 * @typedef {object} PdfRenderer
 * @property {(uri: string) => Promise<PdfDocument>} openDocument
 */

/**
 * @typedef {object} PdfDocument
 * @property {number} pageCount
 * @property {(pageIndex: number) => Promise<PageImage>} renderPage One call at a time.
 * @property {() => Promise<void>} close Deletes the rendered images.
 */

/**
 * @typedef {object} Ocr
 * @property {(imageUri: string) => Promise<{text: string, bbox: {x: number, y: number, w: number,
 *   h: number}}[]>} recognize Words or phrases in any order, with boxes in image pixels.
 */

/**
 * @typedef {object} ViewCapture
 * @property {(viewRef: import("react").RefObject) => Promise<string>} captureView A JPEG data URI.
 */

/**
 * @typedef {object} Printer
 * @property {(html: string) => Promise<string>} printToPdf The URI of a cached US Letter PDF.
 */

/**
 * @typedef {object} Sharing
 * @property {(file: SharedFile) => Promise<void>} shareFile Also resolves when dismissed.
 * @property {(file: SharedFile) => Promise<boolean>} saveFile false when cancelled.
 */

/** @typedef {{uri: string, name: string, mimeType: string}} SharedFile `name` is the file's own. */

/**
 * @typedef {object} Links
 * @property {() => Promise<void>} openAppSettings
 */

/** @typedef {{isPro: boolean, productId: string|null, expiresAt: string|null}} StoreEntitlement */

/**
 * @typedef {object} Billing Calls reject with code "unavailable", "cancelled", "pending" or "failed".
 * @property {() => Promise<{id: string, price: string}[]>} getProducts Store-localized prices.
 * @property {(productId: string) => Promise<StoreEntitlement>} purchase
 * @property {() => Promise<StoreEntitlement>} restore
 * @property {() => Promise<StoreEntitlement>} getEntitlement
 * @property {(listener: (entitlement: StoreEntitlement) => void) => () => void} subscribe Reports
 *   purchases that complete outside a purchase() call.
 * @property {(productId: string|null) => Promise<void>} openSubscriptionSettings
 */

/**
 * @typedef {object} DatePickerProps
 * @property {string} label The accessible name.
 * @property {string|null} value YYYY-MM-DD.
 * @property {(value: string) => void} onChange
 * @property {import("react").ReactNode} children The visible field; a tap on it opens the picker.
 */
