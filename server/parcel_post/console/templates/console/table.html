<div class="panel data-table">
  <table>
    <thead>
      <tr>{% for heading in headings %}<th>{{ heading }}</th>{% endfor %}</tr>
    </thead>
    <tbody>
      {% for row in rows %}
        <tr>{% for cell in row %}<td>{{ cell|truncatechars:120 }}</td>{% endfor %}</tr>
      {% endfor %}
    </tbody>
  </table>
</div>
