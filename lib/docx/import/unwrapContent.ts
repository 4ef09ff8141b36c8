import { findChild, findDescendants, type XmlElement } from '@/lib/office/xml';

import { addLoss, type ImportContext } from './importContext';

/**
 * Word stores a drawing twice, and the newer form has more detail. Other content is read from the
 * fallback, unless the choice is empty, in which case Word shows nothing.
 */
function chooseAlternative(alternatives: XmlElement): XmlElement | undefined {
  const choice = findChild(alternatives, 'mc:Choice');
  const isChosen = choice?.children.length === 0 || findDescendants(choice, 'w:drawing').length > 0;
  return isChosen ? choice : (findChild(alternatives, 'mc:Fallback') ?? choice);
}

/** Returns the children of `parent` without their wrappers, with tracked changes accepted. */
export function unwrapContent(
  parent: XmlElement | undefined,
  context: ImportContext,
): XmlElement[] {
  return (parent?.children ?? []).flatMap((child) => {
    switch (child.name) {
      case 'mc:AlternateContent':
        return unwrapContent(chooseAlternative(child), context);
      case 'w:sdt':
        return unwrapContent(findChild(child, 'w:sdtContent'), context);
      case 'w:customXml':
      case 'w:smartTag':
      case 'w:dir':
      case 'w:bdo':
        return unwrapContent(child, context);
      case 'w:hyperlink':
        if (child.attributes['r:id']) addLoss(context, 'hyperlink');
        return unwrapContent(child, context);
      case 'w:ins':
      case 'w:moveTo':
        addLoss(context, 'trackedChange');
        return unwrapContent(child, context);
      case 'w:del':
        addLoss(context, 'trackedChange');
        return [];
      default:
        return child;
    }
  });
}
