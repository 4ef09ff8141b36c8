import { FileChild, type XmlComponent } from 'docx';

/** An element of the body or of a table cell, made of ready components. */
export class BlockElement extends FileChild {
  constructor(name: string, children: XmlComponent[]) {
    super(name);
    this.root = children;
  }
}
