import { FileChild, type IContext, type IXmlableObject, type XmlComponent } from 'docx';

/** docx formats a component again wherever it occurs. This wrapper formats it once. */
class CachedComponent extends FileChild {
  private xml: IXmlableObject | undefined;

  constructor(private readonly component: XmlComponent) {
    super('');
  }

  override prepForXml(context: IContext): IXmlableObject | undefined {
    this.xml ??= this.component.prepForXml(context);
    return this.xml;
  }
}

/** Builds each of a paper's recurring formats, labels, equations and answer spaces once. */
export class ComponentCache {
  private readonly components = new Map<string, FileChild>();

  /** `key` must determine the result of `createComponent`. */
  getComponent(key: string, createComponent: () => XmlComponent): FileChild {
    const component = this.components.get(key) ?? new CachedComponent(createComponent());
    this.components.set(key, component);
    return component;
  }
}
