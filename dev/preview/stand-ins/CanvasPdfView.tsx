import type { PDFPageProxy } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { range } from 'es-toolkit';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { PdfViewProps } from '@/services/pdf-view';

const CANVAS_WIDTH = 1200;

/** Renders the file's real pages with pdf.js, each when it scrolls into view. */
export function CanvasPdfView({
  uri,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const loading = import('pdfjs-dist').then(pdfjs => {
      pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
      return pdfjs.getDocument(uri).promise;
    });
    loading
      .then(pdf =>
        Promise.all(
          range(1, pdf.numPages + 1).map(number => pdf.getPage(number)),
        ),
      )
      .then(setPages, reportError);
    return () => void loading.then(pdf => pdf.destroy(), reportError);
  }, [uri]);

  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        overflowY: 'auto',
        padding: '0 12px',
      }}
    >
      {pages.map(page => (
        <PageCanvas
          key={page.pageNumber}
          page={page}
          onPageChange={onPageChange}
          onError={onError}
        />
      ))}
    </div>
  );
}

function PageCanvas({
  page,
  onPageChange,
  onError,
}: Omit<PdfViewProps, 'uri'> & { page: PDFPageProxy }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { width, height } = page.getViewport({ scale: 1 });
  const reportPage = useEffectEvent(() => onPageChange(page.pageNumber));
  const renderPage = useEffectEvent((canvas: HTMLCanvasElement) => {
    const viewport = page.getViewport({ scale: CANVAS_WIDTH / width });
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const canvasContext = canvas.getContext('2d');
    if (canvasContext)
      page.render({ canvasContext, viewport }).promise.catch(onError);
  });

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const root = canvas.parentElement;
    const renderObserver = new IntersectionObserver(
      entries => {
        if (!entries.some(entry => entry.isIntersecting)) return;
        renderObserver.disconnect();
        renderPage(canvas);
      },
      { root, rootMargin: '100%' },
    );
    // The current page is the one that crosses the middle of the view.
    const middleObserver = new IntersectionObserver(
      entries => entries.some(entry => entry.isIntersecting) && reportPage(),
      { root, rootMargin: '-50% 0px' },
    );
    renderObserver.observe(canvas);
    middleObserver.observe(canvas);
    return () => {
      renderObserver.disconnect();
      middleObserver.disconnect();
    };
  }, []);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${page.pageNumber}`}
      style={{
        display: 'block',
        width: '100%',
        aspectRatio: width / height,
        margin: '12px 0',
        background: 'white',
        boxShadow: '0 1px 6px rgb(0 0 0 / 0.2)',
      }}
    />
  );
}
