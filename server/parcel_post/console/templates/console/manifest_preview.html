{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  {% if report.errors %}
    <p class="panel notice" role="alert">
      Nothing was imported. The file has {{ report.errors|length }} problem{{ report.errors|pluralize }}.
      Fix the file and <a href="{{ request.path }}">upload it again</a>.
    </p>
  {% else %}
    <form method="post" class="panel toolbar">
      {% csrf_token %}
      <input type="hidden" name="preview_id" value="{{ preview_id }}" />
      <h2>{{ report.new_count }} new, {{ report.existing_count }} already known</h2>
      {% component "unfold/components/button.html" with submit=1 %}Import{% endcomponent %}
    </form>
  {% endif %}
  {% include "console/table.html" %}
  {% if rows|length == max_shown_row_count %}<p>The first {{ max_shown_row_count }} are shown.</p>{% endif %}
{% endblock %}
