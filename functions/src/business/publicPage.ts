import { pagePath } from '@domain/business/addresses';
import { isOnline } from '@domain/business/page';
import { businessPageHtml } from '@domain/business/pageTemplate';
import { slug } from '@domain/business/slug';
import { filePath } from '@domain/files/files';
import { endpoint, lastSegment } from '../platform/endpoint';
import { sendMissingPage, sendPage } from '../platform/publicPage';
import { publicUrl } from '../platform/settings';
import { businessPages, pageSlugs } from './collections';

/** Named in Spanish because the name is part of the address that owners print. */
export const negocio = endpoint(
  { methods: ['GET', 'HEAD'], needs: 'read' },
  async (request, response) => {
    const asked = slug.safeParse(lastSegment(request)).data;
    const ownerId = asked && (await pageSlugs.doc(asked).get()).data()?.ownerId;
    const page = ownerId && (await businessPages.doc(ownerId).get()).data();
    if (!page || !isOnline(page)) return sendMissingPage(response);

    const url = publicUrl(pagePath(page.slug));
    // Not a 301, which browsers keep: the owner may go back to this address.
    if (page.slug !== asked) return response.redirect(302, url);
    const logoUrl = page.logoId && publicUrl(filePath(page.logoId, 'large'));
    sendPage(response, businessPageHtml(page, url, logoUrl));
  },
);
