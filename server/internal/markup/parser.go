package markup

import (
	"cmp"
	"slices"
	"strings"
	"unicode"
)

type textStyle int

const (
	styleBold textStyle = iota
	styleItalic
	styleUnderline
	styleStrike
	// styleIgnored covers colours and sizes, which are dropped so that text keeps its contrast and scales.
	styleIgnored
	styleCount
)

var (
	styleByTagName = map[string]textStyle{
		"b": styleBold, "strong": styleBold, "i": styleItalic, "em": styleItalic, "u": styleUnderline,
		"s": styleStrike, "color": styleIgnored, "size": styleIgnored, "span": styleIgnored,
	}
	containerByTagName = map[string]NodeType{
		"quote": NodeQuote, "spoiler": NodeSpoiler, "list": NodeList, "*": NodeListItem,
	}
)

// parser builds the tree in one pass. Styles are counters rather than nodes, so misnested tags need no repair.
type parser struct {
	rest        string // The unread source.
	containers  []Node // The open blocks, outermost first. Index 0 is the document root.
	inlineNodes []Node // The open paragraph.
	styleDepths [styleCount]int
	// linkTag is the open [url] or [email], whose label starts at linkStartIndex of inlineNodes.
	linkTag        *tag
	linkStartIndex int
	maxDepth       int
}

// Parse accepts any text, in time linear in its length. Unknown tags stay text; known ones are removed even unpaired.
func Parse(source string) Document {
	p := parser{rest: strings.ReplaceAll(source, "\r\n", "\n"), containers: []Node{{Children: []Node{}}}}
	for p.rest != "" {
		if nextTag, found := p.readUntilTag(); found {
			p.applyTag(nextTag)
		}
	}
	p.closeContainersFrom(1)
	return Document{Nodes: p.containers[0].Children, nestingDepth: p.maxDepth}
}

// readUntilTag appends the text before the next known tag, and consumes that tag.
func (p *parser) readUntilTag() (tag, bool) {
	source := p.rest
	for index := range len(source) {
		if source[index] != '[' && source[index] != '<' {
			continue
		}
		if nextTag, isKnown := scanTag(source[index:]); isKnown {
			p.appendText(source[:index])
			p.rest = source[index+nextTag.byteCount:]
			return nextTag, true
		}
	}
	p.appendText(source)
	p.rest = ""
	return tag{}, false
}

func (p *parser) applyTag(t tag) {
	style, isStyle := styleByTagName[t.name]
	containerType, isContainer := containerByTagName[t.name]
	switch {
	case isStyle && t.isClosing:
		p.styleDepths[style] = max(0, p.styleDepths[style]-1)
	case isStyle:
		p.styleDepths[style]++
	case isContainer && t.isClosing:
		p.closeContainer(containerType)
	case isContainer:
		p.openContainer(containerType, t.attribute)
	case t.name == "url" || t.name == "email":
		p.closeLink()
		if !t.isClosing {
			p.linkTag, p.linkStartIndex = new(t), len(p.inlineNodes)
		}
	case t.name == "br":
		p.appendText("\n")
	case t.name == "p" || t.name == "div":
		p.closeParagraph()
	case t.name == "code" && !t.isClosing:
		p.readCode()
	case t.name == "img" && !t.isClosing:
		p.readImage()
	}
	p.maxDepth = max(p.maxDepth, p.countOpenContainers()+p.countOpenStyles())
}

func (p *parser) countOpenContainers() (count int) {
	for index := 1; index < len(p.containers); index++ {
		if p.containers[index].Type != NodeListItem {
			count++
		}
	}
	return count
}

func (p *parser) countOpenStyles() (count int) {
	for _, depth := range p.styleDepths {
		count += depth
	}
	return count
}

func (p *parser) appendText(text string) {
	if text == "" {
		return
	}
	node := Node{
		Type:      NodeText,
		Text:      strings.ReplaceAll(text, "&nbsp;", "\u00a0"),
		Bold:      p.styleDepths[styleBold] > 0,
		Italic:    p.styleDepths[styleItalic] > 0,
		Underline: p.styleDepths[styleUnderline] > 0,
		Strike:    p.styleDepths[styleStrike] > 0,
	}
	if p.linkTag != nil {
		p.inlineNodes = append(p.inlineNodes, node)
		return
	}
	p.inlineNodes = appendInlineNodes(p.inlineNodes, node)
}

// closeLink wraps the open link's label in a link node. The label of a disallowed address stays text.
func (p *parser) closeLink() {
	if p.linkTag == nil {
		return
	}
	linkTag := *p.linkTag
	p.linkTag = nil
	label := slices.Clone(p.inlineNodes[p.linkStartIndex:])
	attributeValue, _ := splitAttribute(linkTag.attribute)
	address := cmp.Or(strings.Trim(attributeValue, "'"), Document{Nodes: label}.PlainText())
	if linkTag.name == "email" {
		address = "mailto:" + address
	}
	linkURL, isAllowed := normalizeURL(address)
	if !isAllowed || !slices.ContainsFunc(label, hasVisibleText) {
		return
	}
	p.inlineNodes = append(p.inlineNodes[:p.linkStartIndex], Node{Type: NodeLink, URL: linkURL, Children: label})
}

// closeParagraph appends the open paragraph without its surrounding whitespace, unless it is blank.
func (p *parser) closeParagraph() {
	p.closeLink()
	nodes := p.inlineNodes
	p.inlineNodes = nil
	firstIndex := slices.IndexFunc(nodes, hasVisibleText)
	if firstIndex < 0 {
		return
	}
	lastIndex := len(nodes) - 1
	for !hasVisibleText(nodes[lastIndex]) {
		lastIndex--
	}
	nodes[firstIndex].Text = strings.TrimLeftFunc(nodes[firstIndex].Text, unicode.IsSpace)
	nodes[lastIndex].Text = strings.TrimRightFunc(nodes[lastIndex].Text, unicode.IsSpace)
	p.appendBlock(Node{Type: NodeParagraph, Children: nodes[firstIndex : lastIndex+1]})
}

func (p *parser) appendBlock(block Node) {
	parent := &p.containers[len(p.containers)-1]
	if parent.Type == NodeList && block.Type != NodeListItem {
		block = Node{Type: NodeListItem, Children: []Node{block}}
	}
	parent.Children = append(parent.Children, block)
}

func (p *parser) openContainer(containerType NodeType, attribute string) {
	p.closeParagraph()
	switch {
	case containerType == NodeListItem:
		if listIndex := p.findContainer(NodeList); listIndex > 0 {
			p.closeContainersFrom(listIndex + 1)
			p.containers = append(p.containers, Node{Type: NodeListItem})
		}
	case p.countOpenContainers() == maxNestingDepth:
		// A legacy body may nest deeper than a new one. Its content joins the innermost open container.
		p.maxDepth = max(p.maxDepth, maxNestingDepth+1)
	case containerType == NodeQuote:
		p.containers = append(p.containers, buildQuoteNode(attribute))
	default:
		p.containers = append(p.containers, Node{Type: containerType, Ordered: containerType == NodeList && attribute != ""})
	}
}

// findContainer returns the index of the innermost open container of containerType, or 0.
func (p *parser) findContainer(containerType NodeType) int {
	index := len(p.containers) - 1
	for index > 0 && p.containers[index].Type != containerType {
		index--
	}
	return index
}

func (p *parser) closeContainer(containerType NodeType) {
	if index := p.findContainer(containerType); index > 0 {
		p.closeContainersFrom(index)
	}
}

// closeContainersFrom closes the container at index and all inside it, and drops the empty ones.
func (p *parser) closeContainersFrom(index int) {
	p.closeParagraph()
	for len(p.containers) > index {
		container := p.containers[len(p.containers)-1]
		p.containers = p.containers[:len(p.containers)-1]
		if len(container.Children) > 0 {
			p.appendBlock(container)
		}
	}
}

func (p *parser) readCode() {
	var content string
	content, p.rest = cutAtClosingTag(p.rest, "code")
	p.closeParagraph()
	if !IsBlank(content) {
		p.appendBlock(Node{Type: NodeCode, Text: strings.Trim(content, "\n")})
	}
}

// readImage consumes the address after [img]. Anything but an http or https address stays text.
func (p *parser) readImage() {
	address, _, _ := strings.Cut(p.rest, "[")
	imageURL, isAllowed := normalizeURL(address)
	if !isAllowed || !hasPrefixFold(imageURL, "http") {
		return
	}
	p.rest = p.rest[len(address):]
	p.closeParagraph()
	p.appendBlock(Node{Type: NodeImage, URL: imageURL})
}
